import { useEffect, useEffectEvent, useState } from "react";
import { checkFileSize, decodeFile, readBaplieInSteps } from "@/src/baplie/readBaplie";
import { useApp } from "./useApp";
import { nextFrame, useTask } from "./useTask";

const FRAME_MS = 50;

/** Opens the file picker as the screen appears, and reads the BAPLIE that the officer picks. */
export function usePlanFile() {
  const { pickPlan } = useApp();
  const task = useTask();
  const [reading, setReading] = useState({});

  const pick = () =>
    task.run(async () => {
      const picked = await pickPlan();
      if (!picked) return;
      const { name } = picked;
      setReading({ name, progress: 0 });
      checkFileSize(picked.size);
      const steps = readBaplieInSteps(decodeFile(await picked.bytes()));
      let step = steps.next();
      for (let shownAt = Date.now(); !step.done; step = steps.next()) {
        if (Date.now() - shownAt < FRAME_MS) continue;
        setReading({ name, progress: step.value });
        await nextFrame();
        shownAt = Date.now();
      }
      setReading({ name, file: step.value });
    });

  const pickAtOnce = useEffectEvent(pick);
  useEffect(() => {
    pickAtOnce();
  }, []);

  return { ...reading, progress: task.busy ? reading.progress : undefined, error: task.error, pick };
}
