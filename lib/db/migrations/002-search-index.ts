export const searchIndex = `
CREATE TABLE searchTerms (
  manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
  term TEXT NOT NULL,
  pageNo INTEGER NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (manualId, term, pageNo)
) WITHOUT ROWID;
`;
