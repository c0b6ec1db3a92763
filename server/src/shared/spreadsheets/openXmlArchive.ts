import { SaxesParser } from "saxes";
import yauzl from "yauzl";
import { requireWithinLimit } from "./sheet";

const maxEntryCount = 2000;
const maxXmlBytes = 64 * 1024 * 1024;
const maxElementCount = 3_000_000;
const maxElementDepth = 32;
const maxTokenLength = 1024 * 1024;

/** Element names have no namespace prefix. */
interface XmlVisitor {
  openElement?(name: string, attributes: Partial<Record<string, string>>): void;
  /** `text` is the content of an element that has no children. */
  closeElement?(name: string, text: string): void;
}

export type XmlPartReader = (path: string, visitor: XmlVisitor) => Promise<void>;

function getLocalName(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

async function visitXml(chunks: AsyncIterable<string>, visitor: XmlVisitor): Promise<void> {
  const parser = new SaxesParser({ position: false, xmlns: false });
  let elementCount = 0;
  let depth = 0;
  let text = "";
  let lengthSinceTag = 0;
  parser.on("opentag", ({ name, attributes }) => {
    requireWithinLimit(++elementCount, maxElementCount, "XML elements in one part");
    requireWithinLimit(++depth, maxElementDepth, "levels of XML");
    text = "";
    lengthSinceTag = 0;
    visitor.openElement?.(getLocalName(name), attributes);
  });
  parser.on("text", (content) => (text += content));
  parser.on("cdata", (content) => (text += content));
  parser.on("closetag", ({ name }) => {
    depth -= 1;
    visitor.closeElement?.(getLocalName(name), text);
  });
  for await (const chunk of chunks) {
    parser.write(chunk);
    lengthSinceTag += chunk.length;
    requireWithinLimit(lengthSinceTag, maxTokenLength, "characters in one XML element");
  }
  parser.close();
}

/** Returns a function that streams one XML file of a ZIP archive, so that none is ever unpacked into memory. */
export async function openXmlArchive(content: Uint8Array): Promise<XmlPartReader> {
  const archive = await yauzl.fromBufferPromise(Buffer.from(content));
  requireWithinLimit(archive.entryCount, maxEntryCount, "archive entries");
  const entriesByPath = new Map<string, yauzl.Entry>();
  for await (const entry of archive.eachEntry()) entriesByPath.set(entry.fileName.toLowerCase(), entry);

  let xmlByteCount = 0;
  return async (path, visitor) => {
    const entry = entriesByPath.get(path.toLowerCase());
    if (!entry) throw new Error(`archive has no entry "${path}"`);
    // yauzl fails a stream that runs past its declared size.
    xmlByteCount += entry.uncompressedSize;
    requireWithinLimit(xmlByteCount, maxXmlBytes, "bytes when unpacked");
    const stream = await archive.openReadStreamPromise(entry);
    await visitXml(stream.setEncoding("utf8"), visitor);
  };
}
