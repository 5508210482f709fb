// pdf.js shortens its font buffers with this method, which Node 20 lacks. Without it, pdf.js ends a
// page's operator list at the first font, and reports neither font names nor shapes.
if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    value(this: ArrayBuffer, byteLength: number): ArrayBuffer {
      return this.slice(0, byteLength);
    },
  });
}
