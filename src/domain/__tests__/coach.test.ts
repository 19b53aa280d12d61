import { splitBoldSpans } from '../coach';

it('marks each phrase between double asterisks as bold', () => {
  expect(splitBoldSpans('**Nice.** Down **0.4 kg** a week')).toEqual([
    { text: 'Nice.', isBold: true },
    { text: ' Down ', isBold: false },
    { text: '0.4 kg', isBold: true },
    { text: ' a week', isBold: false },
  ]);
});

it.each(['3 * 10 squats', 'An **unclosed marker', 'One **paragraph\n\nand** another'])(
  'keeps %j as plain text',
  text => {
    expect(splitBoldSpans(text)).toEqual([{ text, isBold: false }]);
  },
);
