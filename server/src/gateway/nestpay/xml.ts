import { XMLBuilder, XMLParser } from 'fast-xml-parser';

export const API_PATH = '/fim/api';

const builder = new XMLBuilder();
// Values stay text: "00" is not 0.
const parser = new XMLParser({ parseTagValue: false, ignoreDeclaration: true });

export function writeXml(document: object): string {
  return `<?xml version="1.0" encoding="UTF-8"?>${builder.build(document)}`;
}

export function readXml(text: string): unknown {
  return parser.parse(text);
}
