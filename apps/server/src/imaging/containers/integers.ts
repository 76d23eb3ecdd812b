export function encodeUint16BE(...values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 2);
  values.forEach((value, index) => bytes.writeUInt16BE(value, index * 2));
  return bytes;
}

export function encodeUint32BE(...values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

export function encodeUint16LE(...values: number[]): Buffer {
  return encodeUint16BE(...values).swap16();
}

export function encodeUint32LE(...values: number[]): Buffer {
  return encodeUint32BE(...values).swap32();
}
