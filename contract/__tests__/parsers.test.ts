import { parseSignInCode } from '../account';
import { parseInviteCode } from '../inviteCodes';
import { parseEmail, parseName } from '../text';

it.each([
  ['k7m2qx9p', 'K7M2QX9P'],
  [' K7M2-QX9P\n', 'K7M2QX9P'],
  ['K7M2 QX9P', 'K7M2QX9P'],
  ['stepmint://join/K7M2QX9P', 'K7M2QX9P'],
  ['https://stepmint.example/join/k7m2qx9p/?from=chat', 'K7M2QX9P'],
  ['Walk with me! https://stepmint.example/join/K7M2QX9P.', 'K7M2QX9P'],
  ['https://stepmint.example/join/K7M2', null],
  ['K7M2QX9PX', null],
  ['', null],
])('parseInviteCode(%j) is %j', (text, expected) => {
  expect(parseInviteCode(text)).toBe(expected);
});

it.each([
  [' 012 345 ', '012345'],
  ['12345', null],
  ['12345a', null],
])('parseSignInCode(%j) is %j', (text, expected) => {
  expect(parseSignInCode(text)).toBe(expected);
});

it.each([
  [" Maya.O'Neil+steps@Mail.Example.com ", "maya.o'neil+steps@mail.example.com"],
  ['maya@example', null],
  ['maya@example.com, jonas@example.com', null],
  ['Maya <maya@example.com>', null],
])('parseEmail(%j) is %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

it.each([
  ['  Zoë \n 李 ', 'Zoë 李'],
  ['\u202eMaya\0', 'Maya'],
  [' \u200b ', null],
  ['Eleven char', null],
])('parseName(%j, 10) is %j', (text, expected) => {
  expect(parseName(text, 10)).toBe(expected);
});
