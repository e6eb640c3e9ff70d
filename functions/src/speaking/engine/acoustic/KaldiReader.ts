import { tensor1d, type Tensor1D, tensor2d, type Tensor2D } from '@tensorflow/tfjs-core';

const TYPE_TAG_LENGTH = 'FM '.length;

/**
 * A cursor over a file in Kaldi's binary format: `<Tag> ` tokens, each followed by little-endian values.
 * A scalar starts with its size in bytes; an array starts with a type tag such as `FM ` (float matrix).
 */
export class KaldiReader {
  private offset = '\0B'.length;

  constructor(private readonly bytes: Buffer) {}

  /** Moves past the next occurrence of `token`. */
  seek(token: string): this {
    const tokenOffset = this.bytes.indexOf(`${token} `, this.offset);
    if (tokenOffset < 0) throw new Error(`Token ${token} not found after byte ${this.offset}.`);
    this.offset = tokenOffset + token.length + 1;
    return this;
  }

  readInteger(): number {
    return this.take(this.take(1).readUInt8()).readInt32LE();
  }

  readFloat(): number {
    const value = this.take(this.take(1).readUInt8());
    return value.length === 4 ? value.readFloatLE() : value.readDoubleLE();
  }

  readVector(): Tensor1D {
    const elementSize = this.readElementSize('V');
    return tensor1d(this.readElements(this.readInteger(), elementSize));
  }

  readMatrix(): Tensor2D {
    const elementSize = this.readElementSize('M');
    const rowCount = this.readInteger();
    const columnCount = this.readInteger();
    return tensor2d(this.readElements(rowCount * columnCount, elementSize), [rowCount, columnCount]);
  }

  /** Reads a symmetric matrix, which is stored as the rows of its lower triangle. */
  readSymmetricMatrix(): Tensor2D {
    const elementSize = this.readElementSize('P');
    const size = this.readInteger();
    const triangle = this.readElements((size * (size + 1)) / 2, elementSize);
    const values = new Float32Array(size * size);
    let triangleIndex = 0;
    for (let row = 0; row < size; row++) {
      for (let column = 0; column <= row; column++) {
        const value = triangle[triangleIndex++] ?? 0;
        values[row * size + column] = value;
        values[column * size + row] = value;
      }
    }
    return tensor2d(values, [size, size]);
  }

  private readElementSize(arrayKind: 'V' | 'M' | 'P'): 4 | 8 {
    const typeTag = this.take(TYPE_TAG_LENGTH).toString('latin1');
    if (typeTag === `F${arrayKind} `) return 4;
    if (typeTag === `D${arrayKind} `) return 8;
    throw new Error(`Expected type F${arrayKind} or D${arrayKind} before byte ${this.offset}.`);
  }

  private readElements(count: number, elementSize: 4 | 8): Float32Array {
    // A typed array needs an aligned offset, so the bytes are copied.
    const { buffer } = new Uint8Array(this.take(count * elementSize));
    return elementSize === 4 ? new Float32Array(buffer) : new Float32Array(new Float64Array(buffer));
  }

  private take(byteCount: number): Buffer {
    if (this.offset + byteCount > this.bytes.length) {
      throw new Error(`Cannot read ${byteCount} bytes at byte ${this.offset} of ${this.bytes.length}.`);
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }
}
