declare module 'jsfive' {
  export class File {
    constructor(buffer: ArrayBufferLike);
    get(path: string): { value: number[] };
  }
}
