import { registerRootComponent } from "expo"

import { DevShell } from "./browser/DevShell"
import { applyTextScale } from "./browser/textScale"
import { readUrlOptions } from "./browser/urlOptions"

applyTextScale(readUrlOptions().textScale)
registerRootComponent(DevShell)
