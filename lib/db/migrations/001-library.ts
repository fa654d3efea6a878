export const library = `
CREATE TABLE manuals (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  aircraft TEXT,
  fileName TEXT NOT NULL,
  fileBytes INTEGER NOT NULL,
  pageCount INTEGER NOT NULL,
  blankPages INTEGER NOT NULL DEFAULT 0,
  status TEXT NOT NULL CHECK (status IN ('importing', 'ready', 'failed')),
  errorCode TEXT,
  lastPage INTEGER NOT NULL DEFAULT 1,
  lastOpenedAt TEXT,
  createdAt TEXT NOT NULL,
  textVersion INTEGER NOT NULL,
  indexVersion INTEGER NOT NULL
);

CREATE TABLE pages (
  manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
  pageNo INTEGER NOT NULL,
  hasText INTEGER NOT NULL,
  label TEXT,
  printed TEXT,
  layout TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (manualId, pageNo)
);

CREATE TABLE sections (
  id TEXT PRIMARY KEY,
  manualId TEXT NOT NULL REFERENCES manuals (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  pageNo INTEGER NOT NULL,
  level INTEGER NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('outline', 'user')),
  "order" INTEGER NOT NULL
);
CREATE INDEX sectionsByManual ON sections (manualId, "order");
`;
