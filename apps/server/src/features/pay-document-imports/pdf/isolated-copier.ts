import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFPageLeaf,
  PDFPageTree,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { listStreams, selectUsedResources } from './used-resources';

/** Entries that draw nothing and can hold data of the whole document. */
const OMITTED_KEYS = new Set(
  ['AF', 'Alternates', 'Metadata', 'OPI', 'Parent', 'PieceInfo', 'Ref'].map((key) =>
    PDFName.of(key),
  ),
);

/**
 * Copies objects to another document. pdf-lib's `copyPages` follows every reference, so it also
 * copies other pages through shared resources, links and form fields.
 */
export class IsolatedCopier {
  private readonly targetRefs = new Map<PDFRef, PDFRef>();

  constructor(
    private readonly source: PDFContext,
    private readonly target: PDFContext,
  ) {}

  /** Copies the part of `resources` that `streams` use. */
  copyResources(resources: PDFDict, streams: PDFRawStream[]): PDFObject {
    return this.copyObject(selectUsedResources(resources, streams), resources);
  }

  /** `inheritedResources` applies to a form or a font that declares no resources. */
  copyObject(object: PDFObject, inheritedResources: PDFDict): PDFObject {
    if (object instanceof PDFPageLeaf || object instanceof PDFPageTree) return PDFNull;
    if (object instanceof PDFRef) return this.copyReference(object, inheritedResources);
    if (object instanceof PDFArray) {
      return this.target.obj(
        object.asArray().map((element) => this.copyObject(element, inheritedResources)),
      );
    }
    if (object instanceof PDFDict) {
      return this.copyDictionary(
        object,
        listStreams(object.lookup(PDFName.of('CharProcs'))),
        inheritedResources,
      );
    }
    if (object instanceof PDFRawStream) {
      // Forms and tiling patterns, the streams that hold operators, have a bounding box.
      const streams = object.dict.has(PDFName.of('BBox')) ? [object] : [];
      return PDFRawStream.of(
        this.copyDictionary(object.dict, streams, inheritedResources),
        object.contents,
      );
    }
    return object;
  }

  private copyReference(sourceRef: PDFRef, inheritedResources: PDFDict): PDFRef {
    const knownRef = this.targetRefs.get(sourceRef);
    if (knownRef) return knownRef;
    const targetRef = this.target.nextRef();
    this.targetRefs.set(sourceRef, targetRef);
    this.target.assign(
      targetRef,
      this.copyObject(this.source.lookup(sourceRef) ?? PDFNull, inheritedResources),
    );
    return targetRef;
  }

  private copyDictionary(
    dictionary: PDFDict,
    streams: PDFRawStream[],
    inheritedResources: PDFDict,
  ): PDFDict {
    const resources = dictionary.lookupMaybe(PDFName.Resources, PDFDict) ?? inheritedResources;
    const copy = PDFDict.withContext(this.target);
    for (const [key, value] of dictionary.entries()) {
      if (key !== PDFName.Resources && !OMITTED_KEYS.has(key))
        copy.set(key, this.copyObject(value, resources));
    }
    if (streams.length > 0) copy.set(PDFName.Resources, this.copyResources(resources, streams));
    return copy;
  }
}
