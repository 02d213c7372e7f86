import { readableOn } from './contrast';

it('keeps a pale colour as it is, with black text', () => {
  expect(readableOn('#F9DE0C')).toEqual({ fill: '#F9DE0C', tone: 'black' });
});

it('keeps a dark colour as it is, with white text', () => {
  expect(readableOn('#2C3992')).toEqual({
    fill: 'rgb(44, 57, 146)',
    tone: 'white',
  });
});

it('darkens a red that white just fails on', () => {
  expect(readableOn('#ED1C24')).toEqual({
    fill: 'rgb(230, 27, 35)',
    tone: 'white',
  });
});
