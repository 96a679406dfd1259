/**
 * The journal is kept in memory because a failed job deletes the file anyway. The index is created
 * before the rows, which arrive in index order: creating it afterwards would sort them all in
 * memory.
 */
export const CREATE_SCHEMA = `
PRAGMA journal_mode = MEMORY;
BEGIN;
CREATE TABLE metrics (
  key TEXT PRIMARY KEY, identifier TEXT NOT NULL, unit TEXT NOT NULL, definition TEXT NOT NULL
);
CREATE TABLE samples (
  metric TEXT NOT NULL, start TEXT NOT NULL, "end" TEXT NOT NULL,
  value REAL, systolic REAL, diastolic REAL, unit TEXT NOT NULL,
  source TEXT NOT NULL, device TEXT, ecg_classification TEXT, uuid TEXT NOT NULL
);
CREATE INDEX samples_metric_start ON samples (metric, start);
CREATE TABLE stats (
  metric TEXT NOT NULL, series TEXT NOT NULL, period TEXT NOT NULL, period_start TEXT NOT NULL,
  count INTEGER NOT NULL, mean REAL, median REAL, min REAL, max REAL, std_dev REAL
);
CREATE TABLE ecg_voltages (
  uuid TEXT PRIMARY KEY, sampling_rate_hz REAL, voltage_count INTEGER NOT NULL,
  microvolts TEXT NOT NULL
);
CREATE VIEW ecg_points AS
  SELECT uuid, point.key AS point_index, point.key / sampling_rate_hz AS seconds,
    point.value AS microvolts
  FROM ecg_voltages, json_each(ecg_voltages.microvolts) AS point;
`

export const INSERT_METRIC = "INSERT INTO metrics VALUES (?, ?, ?, ?)"

export const INSERT_VOLTAGES = "INSERT INTO ecg_voltages VALUES (?, ?, ?, ?)"

// Rows travel as one JSON parameter, because expo-sqlite copies each parameter in JavaScript.

/** Parameters: the metric's key, its unit, and the rows. */
export const INSERT_SAMPLES = `
INSERT INTO samples
  (metric, unit, uuid, start, "end", value, systolic, diastolic, source, device, ecg_classification)
SELECT ?, ?, value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6,
  value->>7, value->>8
FROM json_each(?)`

/** Parameter: an array of StatsRow. */
export const INSERT_STATS = `
INSERT INTO stats
SELECT value->>'metricKey', value->>'series', value->>'period', value->>'periodStart',
  value->>'count', value->>'mean', value->>'median', value->>'min', value->>'max', value->>'stdDev'
FROM json_each(?)`
