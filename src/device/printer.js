import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const A4_POINTS = { width: 595, height: 842, margins: { top: 40, bottom: 40, left: 36, right: 36 } };

export const printer = {
  async sharePdf(html, name) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    const named = new File(Paths.cache, name);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
  async shareFile(base64, name, mimeType) {
    const file = new File(Paths.cache, name);
    file.write(base64, { encoding: "base64" });
    await shareAsync(file.uri, { mimeType });
  },
};
