import { checkXmlSyntax } from '../checkXmlSyntax';

it('reports the line of a mismatched tag', () => {
  const files = { 'Info.plist': '<plist>\n<dict>\n</plist>' };

  expect(checkXmlSyntax(files)).toEqual([expect.stringContaining('Info.plist:3: ')]);
});

it('ignores files that are not XML', () => {
  expect(checkXmlSyntax({ 'Example.kt': 'val names = listOf<String>()' })).toEqual([]);
});
