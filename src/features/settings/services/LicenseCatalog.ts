interface LicenseEntry {
  name: string;
  /** An SPDX expression. */
  license: string;
  copyrights: string[];
  notice?: string;
  /** An index into `LicenseCatalog.texts`. */
  textIndex: number;
}

/** The shape of licenses.generated.json, which `npm run generate:licenses` writes. */
export interface LicenseCatalog {
  entries: LicenseEntry[];
  texts: string[];
}
