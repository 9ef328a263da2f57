/** A fault in an import file. The message lists every problem, one a line. */
export class CatalogFileError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join('\n'));
    this.name = 'CatalogFileError';
  }
}
