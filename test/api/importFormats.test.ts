import { importRoutes } from "@crewpost/core/imports/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { beforeAll, describe, expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { buildRawWorkbook, listErrors, previewImport, readSample, sendImport } from "../support/importFiles";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
let admin;

beforeAll(async () => {
  ({ admin } = await setUpOrganisation(server));
  await sendImport(admin, "jobs");
  await sendImport(admin, "people");
});

const listValues = async (kind, content) => {
  const result = await previewImport(admin, kind, content);
  expect(result).toMatchObject({ status: 200, errors: [] });
  return result.rows.map(({ parsedValues }) => parsedValues);
};

const jobHeader = "job_number,name,customer,address,lat,lng,budget_amount";
const jobLine = '0900,Peña Plaza,Meridian,"1 Main St, Chicago",41.88,-87.63,18500.5';
const expectedJob = {
  jobNumber: "0900",
  name: "Peña Plaza",
  customer: "Meridian",
  address: "1 Main St, Chicago",
  lat: 41.88,
  lng: -87.63,
  budgetAmount: "18500.50",
  timezone: "America/Chicago"
};

describe("a CSV file", () => {
  test.each([
    ["nothing unusual", `${jobHeader}\n${jobLine}\n`],
    [
      "a byte-order mark, semicolons and decimal commas",
      "\ufeffjob_number;name;customer;address;lat;lng;budget_amount\r\n0900;Peña Plaza;Meridian;1 Main St, Chicago;41,88;-87,63;18.500,50 €\r\n"
    ],
    [
      "tabs and old Mac line ends",
      `${jobHeader.replaceAll(",", "\t")}\t\tnote\r0900\tPeña Plaza\tMeridian\t1 Main St, Chicago\t41.88\t-87.63\t18500.5\t\tx`
    ],
    [
      "a title, empty rows and a total",
      `"Sites, January"\n\n${jobHeader}\r\n,,,\n  \n${jobLine}\nTotal,,,,,,"$18,500.50"\n,,,,,,\n`
    ],
    [
      "other headings in another order",
      'Notes,Budget ($),Longitude,LATITUDE, Address ,Client,Site Name,Job #\nx," $18,500.50 ",(87.63),4.188E+01,"1 Main St,\nChicago",MERIDIAN.,Pen\u0303a\u00a0Plaza,"=""0900"""'
    ],
    [
      "spaces after the separators",
      `${jobHeader}\n0900, Peña Plaza, Meridian, "1 Main St, Chicago", 41.88, \u221287.63, 18500.5`
    ],
    ["a separator after each row", `${jobHeader}\n${jobLine},\n`],
    ["a repeated header", `${jobHeader}\n${jobLine}\n${jobHeader}\n`]
  ])("with %s gives the clean result", async (_name, content) => {
    expect(await listValues("jobs", content)).toEqual([expectedJob]);
  });

  test('with tabs keeps its empty cells, and "n/a" is one', async () => {
    const content = "employee_number\tname\tphone\temail\trole\nn/a\tAna\t\tana@example.com\temployee";
    expect(await listValues("people", content)).toEqual([
      { name: "Ana", email: "ana@example.com", role: "employee" }
    ]);
  });

  test('numbers its rows as Excel does, without the "sep=" line, and names what it left out', async () => {
    const content =
      "sep=;\nBalances\n\nemployee_number;pto_hours;sick_hours;as off\n0412;1,5;2;x\nTOTAL;1,5;2;";
    expect(await previewImport(admin, "balances", content)).toMatchObject({
      rows: [{ rowNumber: 4, parsedValues: { ptoHours: "1.5", asOf: "2027-01-12" } }],
      ignoredHeadings: ["as off"],
      skippedRowNumbers: [5]
    });
  });

  test.each([
    ["18500.5", "18.500", "2 budget_amount ambiguous_number"],
    ["18500.5", "18,500", "2 null extra_values"],
    ["18500.5", "#REF!", "2 budget_amount formula_error"],
    ["18500.5", "18500.5\nPrinted on Monday", "3 null incomplete_row"],
    ["41.88", "418.8", "2 lat too_big"],
    ["41.88", "", "2 lat required"],
    ["Peña", "Pe\0ña", "2 name invalid_character"],
    ['Chicago"', "Chicago", "2 null unclosed_quote"],
    ["0900", "101", "2 job_number similar_code"],
    ["lng", "lgn", "1 lng missing_column"],
    ["budget_amount", "Name", "1 name repeated_column"]
  ])("with %j written as %j reports %s", async (text, replacement, expectedError) => {
    const content = `${jobHeader}\n${jobLine}\n`.replace(text, replacement);
    expect(listErrors(await previewImport(admin, "jobs", content))).toEqual([expectedError]);
  });

  const buildBalances = (...lines) => ["employee_number;pto_hours;sick_hours;as_of", ...lines].join("\n");

  test.each(["0412;46,5;1.200", "0412;46.5;1,200"])(
    "takes the decimal sign of %j from its other numbers",
    async (line) => {
      expect(await listValues("balances", buildBalances(line))).toMatchObject([
        { ptoHours: "46.5", sickHours: "1200" }
      ]);
    }
  );

  test.each([
    ["1/10/2027", "12/31/2026"],
    ["10.01.2027", "31.12.2026"]
  ])("takes the order of day and month in %s from %s", async (firstDate, secondDate) => {
    const content = buildBalances(`0412;1;1;${firstDate}`, `0413;1;1;${secondDate}`);
    expect(await listValues("balances", content)).toMatchObject([
      { asOf: "2027-01-10" },
      { asOf: "2026-12-31" }
    ]);
  });

  test.each([
    [["0412;46;1.200"], "2 sick_hours ambiguous_number"],
    [["0412;46,5;1,200"], "2 sick_hours ambiguous_number"],
    [["0412;46,5;1.200", "0413;8.25;1"], "2 sick_hours ambiguous_number"],
    [["0412;1;1;1/10/2027"], "2 as_of ambiguous_date"],
    [["0412;1;1;1/10/2027", "0413;1;1;12/31/2026", "0107;1;1;31/12/2026"], "2 as_of ambiguous_date"]
  ])("whose values %j show no single notation reports %s", async (lines, expectedError) => {
    expect(listErrors(await previewImport(admin, "balances", buildBalances(...lines)))).toEqual([
      expectedError
    ]);
  });

  test.each(["jobs", "people", "schedules", "balances"])(
    "made from the %s template imports",
    async (kind) => {
      const template = await admin.call(importRoutes.getTemplate, { query: { kind } });
      expect(await listValues(kind, template + readSample(kind).split("\n")[1])).toHaveLength(1);
    }
  );
});

describe("a workbook", () => {
  const buildWorkbook = (...sheets) =>
    writeWorkbook(sheets.map((data, index) => ({ data, sheet: `Sheet ${index}` }))).toBuffer();
  const formatCell = (value, format) => ({ value, type: Number, format });
  const jobSheet = [
    ["Our sites"],
    [],
    jobHeader.split(","),
    [
      formatCell(900, "0000"),
      "Peña Plaza",
      "Meridian",
      "1 Main St, Chicago",
      formatCell(41.88, "0.0"),
      -87.63,
      formatCell(18500.4987, "$#,##0.00")
    ]
  ];
  const scheduleHeader = ["job_number", "employee_number", "days", "start", "end"];
  const buildTextCells = (...texts) =>
    texts.map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join("");
  const balanceHeader = `<row>${buildTextCells("employee_number", "pto_hours", "sick_hours")}</row>`;

  test("gives codes as displayed and coordinates in full, from the sheet that has the columns", async () => {
    const content = await buildWorkbook([["Read me"]], [scheduleHeader, ["0101"]], jobSheet);
    expect(await listValues("jobs", content)).toEqual([expectedJob]);
  });

  test("gives time cells to the minute, and a merged cell to each of its rows", async () => {
    const content = await buildWorkbook([
      scheduleHeader,
      [
        { value: "0101", rowSpan: 2 },
        "0412",
        "Mon",
        formatCell(0.91666666666, "h:mm AM/PM"),
        formatCell(0.25, "h:mm")
      ],
      [null, "0413", "Tue", formatCell(0.72916666, "hh:mm:ss"), formatCell(1, "[h]:mm")]
    ]);
    expect(await listValues("schedules", content)).toMatchObject([
      { jobNumber: "0101", start: "22:00", end: "06:00" },
      { jobNumber: "0101", start: "17:30", end: "00:00" }
    ]);
  });

  test("gives a date cell its date, and refuses one where a code belongs", async () => {
    const date = formatCell(46389, "m/d/yyyy");
    const content = await buildWorkbook([
      ["employee_number", "pto", "sick", "as_of"],
      ["0412", 0.1 + 0.2, 0, date],
      [date, 1, 1]
    ]);
    const result = await previewImport(admin, "balances", content);
    expect(result.rows[0].parsedValues).toMatchObject({
      ptoHours: "0.3",
      sickHours: "0",
      asOf: "2027-01-02"
    });
    expect(listErrors(result)).toEqual(["3 employee_number unexpected_date"]);
  });

  test("reports a failed or uncalculated formula, whatever range its sheet declares", async () => {
    const content = buildRawWorkbook(`<dimension ref="A1:XFD1048576"/><sheetData>${balanceHeader}
      <row>${buildTextCells("0412")}<c t="e"><v>#N/A</v></c><c><f>B2*2</f></c></row>
      <row r="1048576"><c r="XFD1048576" s="1"/></row></sheetData>`);
    expect(listErrors(await previewImport(admin, "balances", content))).toEqual([
      "2 pto_hours formula_error",
      "2 sick_hours formula_error"
    ]);
  });

  function understateUnpackedSize(workbook) {
    const centralHeaderOffset = workbook.lastIndexOf("PK\x01\x02");
    workbook.writeUInt32LE(1000, centralHeaderOffset + 24);
    return workbook;
  }

  test.each([
    ["two sheets with the columns", () => buildWorkbook(jobSheet, jobSheet), "several_sheets"],
    ["its end cut off", async () => (await buildWorkbook(jobSheet)).subarray(0, -200), "unreadable_workbook"],
    ["70 MB of XML", () => buildRawWorkbook(" ".repeat(70e6)), "spreadsheet_too_large"],
    [
      "a false unpacked size",
      () => understateUnpackedSize(buildRawWorkbook("<a/>".repeat(1e6))),
      "unreadable_workbook"
    ],
    [
      "a value in the last cell",
      () => buildRawWorkbook('<row><c r="XFD1048576"><v>1</v></c></row>'),
      "spreadsheet_too_large"
    ],
    ["endless nesting", () => buildRawWorkbook("<a>".repeat(1e5)), "spreadsheet_too_large"]
  ])("with %s is refused", async (_name, buildContent, code) => {
    expect(await previewImport(admin, "jobs", await buildContent())).toMatchObject({ status: 400, code });
  });
});

test.each([
  ["Windows-1252 text", Buffer.from(`${jobHeader}\n${jobLine}`, "latin1"), 400, "not_utf8"],
  ["UTF-16 text", Buffer.from(`\ufeff${jobHeader}\n${jobLine}`, "utf16le"), 400, "not_utf8"],
  ["an empty file", "", 400, "no_rows"],
  ["a header alone", jobHeader, 400, "no_rows"],
  ["rows without a header", jobLine, 400, "header_not_found"],
  ["20,001 rows", `${jobHeader}\n${`${jobLine}\n`.repeat(20_001)}`, 400, "too_many_rows"]
])("%s is refused with its cause", async (_name, content, status, code) => {
  expect(await previewImport(admin, "jobs", content)).toMatchObject({ status, code });
});
