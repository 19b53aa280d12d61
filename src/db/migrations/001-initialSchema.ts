export const INITIAL_SCHEMA = [
  `CREATE TABLE step_intervals (
    start_ms INTEGER PRIMARY KEY,
    date TEXT NOT NULL,
    step_count INTEGER NOT NULL CHECK (step_count > 0)
  ) STRICT`,
  'CREATE INDEX step_intervals_date ON step_intervals (date)',

  `CREATE TABLE step_days (
    date TEXT PRIMARY KEY,
    step_count INTEGER NOT NULL,
    step_goal INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX step_days_updated_at ON step_days (updated_at_ms)',

  `CREATE TABLE meals (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    eaten_at_ms INTEGER NOT NULL,
    photo_path TEXT,
    source TEXT NOT NULL CHECK (source IN ('ai', 'manual')),
    status TEXT NOT NULL CHECK (status IN ('complete', 'pending', 'failed'))
  ) STRICT`,
  'CREATE INDEX meals_date ON meals (date, eaten_at_ms)',
  "CREATE INDEX meals_pending ON meals (eaten_at_ms) WHERE status = 'pending'",

  `CREATE TABLE meal_items (
    meal_id TEXT NOT NULL REFERENCES meals (id) ON DELETE CASCADE,
    item_index INTEGER NOT NULL,
    name TEXT NOT NULL,
    grams REAL,
    kcal INTEGER NOT NULL CHECK (kcal BETWEEN 0 AND 5000),
    protein_g REAL,
    carbs_g REAL,
    fat_g REAL,
    portion_label TEXT,
    PRIMARY KEY (meal_id, item_index)
  ) STRICT, WITHOUT ROWID`,

  // In SQLite, so that an analysis result and its count commit together.
  `CREATE TABLE analysis_usage (
    month TEXT PRIMARY KEY,
    analysis_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('walk', 'run', 'cycle', 'strength', 'other')),
    duration_min INTEGER NOT NULL CHECK (duration_min BETWEEN 1 AND 1440),
    distance_km REAL,
    kcal INTEGER NOT NULL CHECK (kcal >= 0),
    is_kcal_custom INTEGER NOT NULL DEFAULT 0 CHECK (is_kcal_custom IN (0, 1)),
    source TEXT NOT NULL CHECK (source IN ('manual', 'photo'))
  ) STRICT`,
  'CREATE INDEX workouts_date ON workouts (date, started_at_ms)',

  `CREATE TABLE weight_entries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE,
    kg REAL NOT NULL CHECK (kg BETWEEN 20 AND 400)
  ) STRICT`,

  `CREATE TABLE badges (
    code TEXT PRIMARY KEY,
    earned_date TEXT NOT NULL,
    is_celebrated INTEGER NOT NULL CHECK (is_celebrated IN (0, 1))
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE coach_messages (
    id TEXT PRIMARY KEY,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX coach_messages_created_at ON coach_messages (created_at_ms)',
];
