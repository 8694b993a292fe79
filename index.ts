// Both must be configured before any style sheet or text is made.
import "@/config/unistyles";
import "@/config/i18n";
import { registerRootComponent } from "expo";
import { Root } from "@/app/Root";

registerRootComponent(Root);
