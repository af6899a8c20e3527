import { registerRootComponent } from "expo";
import { createApp } from "@/app/createApp";
import { deviceParts } from "@/src/device/deviceParts";
import { recognize } from "@/src/device/recognize";

registerRootComponent(createApp({ ...deviceParts, recognize }));
