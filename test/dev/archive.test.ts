import { DIASTOLIC_IDENTIFIER, SYSTOLIC_IDENTIFIER } from "@/services/health/healthKitValues"
import { readAllSamples } from "@/services/health/paging"

import {
  buildExportXml,
  buildRecordXml,
  buildSampleXml,
  loadArchiveTexts,
} from "../support/archiveBuilders"
import { buildPressureSample } from "../support/sampleBuilders"

const TIME = Date.UTC(2023, 4, 6, 7)
const HEART_RATE = "HKQuantityTypeIdentifierHeartRate"
const RECORD = buildRecordXml(HEART_RATE, TIME, 63, "count/min")
const EXPORT_XML = buildExportXml([RECORD])
const ECG_CSV = [
  "Recorded Date,2023-05-06 09:00:00 +0200",
  "Classification,Heart Rate Over 150",
  "Symptoms,Dizziness",
  'Device,"Watch7,3"',
  "Sample Rate,511.25 hertz",
  "",
  "Unit,µV",
  "",
  "10.5",
  "-3.25",
  "",
].join("\n")

async function readRecords(metricKey, records: string[]) {
  const source = await loadArchiveTexts({ "export.xml": buildExportXml(records) })
  return readAllSamples(source, metricKey, { start: 0, end: 2 * TIME })
}

function loadEcg(csv: string) {
  return loadArchiveTexts({ "export.xml": EXPORT_XML, "electrocardiograms/ecg.csv": csv })
}

test.each([
  [
    "a translated name beside other XML files",
    {
      "export_cda.xml": "<ClinicalDocument/>",
      "__MACOSX/._Exportar.xml": EXPORT_XML,
      "Exportar.XML": EXPORT_XML,
    },
  ],
  [
    "a malformed DTD",
    {
      "export.xml": EXPORT_XML.replace(
        "<HealthData",
        "<!DOCTYPE HealthData [<!ATTLIST Me a CDATA <!ELEMENT '>\n<HealthData",
      ),
    },
  ],
  [
    "a byte order mark and CRLF line ends",
    { "export.xml": `\ufeff${EXPORT_XML.replaceAll("\n", "\r\n")}` },
  ],
])("an export with %s is read", async (_, files) => {
  expect(await (await loadArchiveTexts(files)).count("heartRate", TIME, TIME + 1)).toBe(1)
})

test("identical records both survive", async () => {
  expect(
    new Set((await readRecords("heartRate", [RECORD, RECORD])).map(({ uuid }) => uuid)).size,
  ).toBe(2)
})

test("a device name may contain a comma", async () => {
  const device =
    'device="&lt;&lt;HKDevice: 0x1f&gt;, name:Strap, left, manufacturer:Example, model:S1&gt;"'
  expect(
    await readRecords("heartRate", [buildRecordXml(HEART_RATE, TIME, 63, "count/min", device)]),
  ).toMatchObject([{ provenance: { deviceName: "Strap, left", deviceModel: "S1" } }])
})

test.each([
  ["wristTemperature", "AppleSleepingWristTemperature", 95.9, "degF", 35.5],
  ["bloodOxygen", "OxygenSaturation", 0.57, "%", 57],
  ["vo2Max", "VO2Max", 41.5, "mL/min·kg", 41.5],
])("%s: %s of %d %s is %d", async (metricKey, typeName, stored, unit, value) => {
  expect(
    await readRecords(metricKey, [
      buildRecordXml(`HKQuantityTypeIdentifier${typeName}`, TIME, stored, unit),
    ]),
  ).toMatchObject([{ value }])
})

test("blood pressure gives one row for a Correlation, an uncorrelated pair and a lone half", async () => {
  const records = [
    buildSampleXml(buildPressureSample(TIME, 122, 81)),
    buildRecordXml(SYSTOLIC_IDENTIFIER, TIME + 1000, 119, "mmHg"),
    buildRecordXml(DIASTOLIC_IDENTIFIER, TIME + 1000, 77, "mmHg"),
    buildRecordXml(DIASTOLIC_IDENTIFIER, TIME + 2000, 70, "mmHg"),
  ]
  expect(
    (await readRecords("bloodPressure", records)).map(({ systolic, diastolic }) => [
      systolic,
      diastolic,
    ]),
  ).toEqual([
    [122, 81],
    [119, 77],
    [null, 70],
  ])
})

test.each([
  ["as exported", ECG_CSV],
  ["saved again with semicolons", ECG_CSV.replace(/^([^,\n]*),?/gm, "$1;")],
  ["with mixed line ends", ECG_CSV.replace("\n", "\r\n")],
  [
    "saved again by a spreadsheet",
    `\ufeff${ECG_CSV.replace(/^([^,\n]*)$/gm, "$1,").replaceAll("\n", "\r\n")}`,
  ],
])("an ECG %s gives its recording and trace", async (_, csv) => {
  const source = await loadEcg(csv)
  const sample = await source.latest("ecg")
  expect(sample).toMatchObject({
    start: TIME,
    value: null,
    provenance: { deviceName: "Watch7,3" },
    ecg: { classification: "inconclusiveHighHeartRate", hasSymptoms: true },
  })
  expect(await source.readEcgTrace(sample!)).toEqual({
    samplingRateHz: 511.25,
    microvolts: [10.5, -3.25],
  })
})

test.each([
  ["is cut off", EXPORT_XML.slice(0, -20), "export.xml: the file is cut off"],
  ["has another root", "<html/>", "no XML file has the root element HealthData"],
  ["has a decimal comma", EXPORT_XML.replace('"63"', '"63,5"'), 'line 3: value is "63,5"'],
  ["has an empty value", EXPORT_XML.replace('"63"', '""'), 'value is ""'],
  ["has an unknown unit", EXPORT_XML.replace("count/min", "Hz"), 'unit "Hz"'],
  [
    "has a time without an offset",
    EXPORT_XML.replace(" +0000", ""),
    'startDate is "2023-05-06 07:00:00"',
  ],
])("an export that %s is rejected with the cause", async (_, xml, message) => {
  await expect(loadArchiveTexts({ "export.xml": xml })).rejects.toThrow(message)
})

test.each([
  [
    "a translated label",
    ECG_CSV.replace("Heart Rate Over 150", "Sinusrhythmus"),
    'Classification "Sinusrhythmus"',
  ],
  ["decimal commas", ECG_CSV.replace("10.5", "10,5"), 'voltage 1 is "10,5"'],
  ["a decimal comma in its rate", ECG_CSV.replace("511.25", "511,25"), 'Sample Rate is "511,25"'],
])("an ECG with %s is rejected with the cause", async (_, csv, message) => {
  await expect(loadEcg(csv)).rejects.toThrow(message)
})
