import { XMLValidator } from 'fast-xml-parser';
import type { ProjectFiles } from './projectFiles';

const XML_FILE = /\.(entitlements|plist|storyboard|xcprivacy|xcscheme|xml)$/;

export function checkXmlSyntax(files: ProjectFiles): string[] {
  return Object.entries(files)
    .filter(([filePath]) => XML_FILE.test(filePath))
    .flatMap(([filePath, content]) => {
      const result = XMLValidator.validate(content);
      return result === true ? [] : [`${filePath}:${result.err.line}: ${result.err.msg}`];
    });
}
