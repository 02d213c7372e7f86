/** Fills localStorage before the first page loads, and never again. */
export const seedStorage = (page, entries) =>
  page.addInitScript((seed) => {
    if (localStorage.getItem('seeded')) return;
    Object.assign(localStorage, seed, { seeded: 'yes' });
  }, entries);
