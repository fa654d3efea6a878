/**
 * An import writes one row of `searchBatches` for each batch of pages, since rows are what cost
 * time in a browser. Its last step regroups them, inside SQLite, as one row of `searchTerms` a term.
 */
export const searchIndex = `
CREATE TABLE searchBatches (
  manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
  lastPage INTEGER NOT NULL,
  carry TEXT NOT NULL,
  postings TEXT NOT NULL,
  PRIMARY KEY (manualId, lastPage)
);

CREATE TABLE searchTerms (
  manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
  term TEXT NOT NULL,
  postings TEXT NOT NULL,
  PRIMARY KEY (manualId, term)
);

CREATE TABLE searchPages (
  manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
  pageNo INTEGER NOT NULL,
  numbers TEXT NOT NULL,
  passages TEXT NOT NULL,
  PRIMARY KEY (manualId, pageNo)
);
`;
