import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { expoDocumentSharing } from "@/device/expo-document-sharing";
import { PRINT_FONT_FAMILIES } from "@/device/print-html";

// expo-file-system runs on its own in-memory mock.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const TARGET = { fileName: "Report", anchor: { x: 16, y: 700, width: 170, height: 48 } };
const SVG = "<svg><text>¼ point</text></svg>";
const ESSAY = { title: "Writing sample", subtitle: "January 7", prompt: "Why?", body: "Because." };
const FONT_CONTENT = "font data";

const temporaryDirectory = new Directory(Paths.cache, "temporary");

function writeTemporaryFile(content: string): string {
  const file = new File(temporaryDirectory, crypto.randomUUID());
  file.write(content);
  return file.uri;
}

/** The file contains the HTML. */
const printToFakePdf: typeof printToFileAsync = async (options = {}) => {
  if ("format" in options) throw new Error("iOS rejects the `format` option.");
  return { uri: writeTemporaryFile(options.html ?? ""), numberOfPages: 1 };
};

/** The file contains the size in pixels. iOS takes points and returns a path; Android takes pixels and returns a URI. */
const captureFakeImage: typeof captureRef = async (_view, { width = 0, height = 0 } = {}) => {
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const uri = writeTemporaryFile(`${width * scale}x${height * scale}`);
  return Platform.OS === "ios" ? uri.replace("file://", "") : uri;
};

const openFakeShareSheet: typeof shareAsync = async (uri) => {
  if (!uri.startsWith("file://") || !new File(uri).exists)
    throw new Error(`uri "${uri}" is not a local file.`);
};

const shareImage = () => expoDocumentSharing.shareImage({ svg: SVG, view: {} as View }, TARGET);
const shareSvgPdf = () => expoDocumentSharing.shareSvgPdf(SVG, TARGET);
const shareTextPdf = () => expoDocumentSharing.shareTextPdf(ESSAY, TARGET);

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? "");
const getPrintOptions = () => jest.mocked(printToFileAsync).mock.lastCall?.[0];

beforeAll(() => {
  temporaryDirectory.create();
  const fontFile = new File(Paths.cache, "font.ttf");
  fontFile.write(FONT_CONTENT);
  // In an Android release, `uri` is a resource name, and only `localUri` is a file.
  const fontAsset = { uri: "font_resource", localUri: fontFile.uri } as Asset;
  jest.spyOn(Asset.prototype, "downloadAsync").mockResolvedValue(fontAsset);
  jest.mocked(printToFileAsync).mockImplementation(printToFakePdf);
  jest.mocked(captureRef).mockImplementation(captureFakeImage);
  jest.mocked(shareAsync).mockImplementation(openFakeShareSheet);
});

beforeEach(async () => {
  jest.clearAllMocks();
  await expoDocumentSharing.deleteExports();
});

describe("an image", () => {
  test.each([2, 3])("has two pixels per point at a pixel ratio of %d", async (pixelRatio) => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
    await shareImage();
    expect(await getSharedFile().text()).toBe("1224x1584");
  });

  test("is shared with its file name, type and anchor", async () => {
    await shareImage();
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Report\.png$/), {
      mimeType: "image/png",
      UTI: "public.png",
      anchor: TARGET.anchor,
    });
  });
});

describe.each([
  { name: "an SVG PDF", sharePdf: shareSvgPdf, expectedContent: SVG },
  { name: "a text PDF", sharePdf: shareTextPdf, expectedContent: ESSAY.body },
])("$name", ({ sharePdf, expectedContent }) => {
  beforeEach(sharePdf);

  test("is shared with its file name, type and anchor", () => {
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Report\.pdf$/), {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
      anchor: TARGET.anchor,
    });
  });

  test("contains the document", async () => {
    expect(await getSharedFile().text()).toContain(expectedContent);
  });

  test("is US Letter", () => {
    expect(getPrintOptions()).toMatchObject({ width: 612, height: 792 });
  });

  test("ignores the system font size", () => {
    expect(getPrintOptions()?.textZoom).toBe(100);
  });

  test("embeds every font as base64", () => {
    for (const family of PRINT_FONT_FAMILIES)
      expect(getPrintOptions()?.html).toContain(
        `"${family}"; src: url(data:font/ttf;base64,${btoa(FONT_CONTENT)})`,
      );
  });
});

test("a text PDF sets its margins as an option for iOS and in CSS for Android", async () => {
  await shareTextPdf();
  expect(getPrintOptions()).toMatchObject({
    margins: { top: 54, right: 54, bottom: 54, left: 54 },
    html: expect.stringContaining("@page { margin: 54pt; }"),
  });
});

test("a second export replaces the file that has the same name", async () => {
  await shareSvgPdf();
  await shareTextPdf();
  expect(await getSharedFile().text()).toContain(ESSAY.body);
});

test("a print failure rejects without opening the share sheet", async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error("Disk full"));
  await expect(shareSvgPdf()).rejects.toThrow("Disk full");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("deleteExports leaves no copy of a shared document", async () => {
  await shareTextPdf();
  await expoDocumentSharing.deleteExports();
  expect(getSharedFile().exists).toBe(false);
  expect(temporaryDirectory.list()).toEqual([]);
});
