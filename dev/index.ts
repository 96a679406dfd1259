import { registerRootComponent } from "expo"

import { DevShell } from "./browser/DevShell"
import { applyPhoneDimensions } from "./browser/phoneDimensions"
import { readUrlOptions } from "./browser/urlOptions"

applyPhoneDimensions(readUrlOptions().textScale)
registerRootComponent(DevShell)
