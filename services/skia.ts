import type { LoadRaster } from "./shapes";

export const loadRaster: LoadRaster = () => import("./raster");
