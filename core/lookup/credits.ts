export interface SourceCredit {
  name: string;
  url: string;
  licence: string;
}

/** By a result's `source`. Whatever shows such a result shows its credit and link. */
export const SOURCE_CREDITS: Readonly<Record<string, SourceCredit>> = {
  gcd: {
    name: "Grand Comics Database",
    url: "https://www.comics.org/",
    licence: "CC BY-SA 4.0",
  },
  openlibrary: {
    name: "Open Library",
    url: "https://openlibrary.org/",
    licence: "CC0",
  },
  mangarelease: {
    name: "mangarelease",
    url: "https://github.com/mangarelease/mangarelease.github.io",
    licence: "MIT",
  },
};
