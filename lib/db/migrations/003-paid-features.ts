export const paidFeatures = `
CREATE TABLE askEntries (
  id TEXT PRIMARY KEY,
  manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
  question TEXT NOT NULL,
  answer TEXT NOT NULL,
  citedPages TEXT NOT NULL,
  sentPages TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'answered', 'failed', 'offline')),
  failure TEXT,
  createdAt TEXT NOT NULL
);
CREATE INDEX askEntriesByManual ON askEntries (manualId, createdAt);

CREATE TABLE translations (
  manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
  pageNo INTEGER NOT NULL,
  lang TEXT NOT NULL,
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  PRIMARY KEY (manualId, pageNo, lang)
);
`;
