/** Answers the prompt with `answer`, which a test may change at any time. */
export function fakeNotifier(answer = 'granted') {
  const notifier = {
    answer,
    shown: [],
    permission: async () => notifier.answer,
    askPermission: jest.fn(async () => notifier.answer),
    show: async (notification) => void notifier.shown.push(notification),
    openSettings: jest.fn(async () => {}),
  };
  return notifier;
}
