import { useState } from "react";
import { Refusal } from "@/src/lib/Refusal";
import { readScan } from "@/src/scan/readScan";
import { useApp } from "./useApp";
import { useTask } from "./useTask";

/** `scan("take" | "choose")` reads a photo. The first number found starts out chosen. */
export function useScan() {
  const { camera, recognize } = useApp();
  const task = useTask();
  const [result, setResult] = useState(null);
  const [chosen, setChosen] = useState({ unNos: [], hazardClass: null });

  const scan = (source) =>
    task.run(async () => {
      const photo = await camera[source]();
      if (!photo) return;
      setResult(null);
      const { text } = await recognize(photo.uri).catch(() => Promise.reject(new Refusal("recognitionFailed")));
      const found = readScan(text);
      setResult({ imageUri: photo.uri, text, ...found });
      setChosen({ unNos: found.unNos.slice(0, 1), hazardClass: null });
    }, source);

  return { ...task, result, chosen, choose: (changes) => setChosen({ ...chosen, ...changes }), scan };
}
