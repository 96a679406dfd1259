// Icons are imported one by one, since the package's index would bundle all of them.
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive"
import { ArmchairIcon } from "phosphor-react-native/src/icons/Armchair"
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise"
import { BracketsCurlyIcon } from "phosphor-react-native/src/icons/BracketsCurly"
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank"
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown"
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft"
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight"
import { ChartLineIcon } from "phosphor-react-native/src/icons/ChartLine"
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText"
import { CheckIcon } from "phosphor-react-native/src/icons/Check"
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise"
import { CopyIcon } from "phosphor-react-native/src/icons/Copy"
import { DatabaseIcon } from "phosphor-react-native/src/icons/Database"
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile"
import { DropIcon } from "phosphor-react-native/src/icons/Drop"
import { ExportIcon } from "phosphor-react-native/src/icons/Export"
import { EyeIcon } from "phosphor-react-native/src/icons/Eye"
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText"
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge"
import { HeartIcon } from "phosphor-react-native/src/icons/Heart"
import { InfoIcon } from "phosphor-react-native/src/icons/Info"
import { PersonSimpleRunIcon } from "phosphor-react-native/src/icons/PersonSimpleRun"
import { PersonSimpleWalkIcon } from "phosphor-react-native/src/icons/PersonSimpleWalk"
import { PulseIcon } from "phosphor-react-native/src/icons/Pulse"
import { RowsIcon } from "phosphor-react-native/src/icons/Rows"
import { StackIcon } from "phosphor-react-native/src/icons/Stack"
import { StethoscopeIcon } from "phosphor-react-native/src/icons/Stethoscope"
import { TableIcon } from "phosphor-react-native/src/icons/Table"
import { TextAlignLeftIcon } from "phosphor-react-native/src/icons/TextAlignLeft"
import { ThermometerSimpleIcon } from "phosphor-react-native/src/icons/ThermometerSimple"
import { TimerIcon } from "phosphor-react-native/src/icons/Timer"
import { TrashIcon } from "phosphor-react-native/src/icons/Trash"
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"
import { WaveSineIcon } from "phosphor-react-native/src/icons/WaveSine"
import { WindIcon } from "phosphor-react-native/src/icons/Wind"
import type { ReactElement } from "react"
import { View } from "react-native"

import { type Colors, ICON_SIZE } from "@/constants/theme"
import { useColors } from "@/context/theme"

/** Metric keys, file formats, report types and job kinds are all icon names. */
const ICONS = {
  heartRate: HeartIcon,
  restingHeartRate: ArmchairIcon,
  walkingHeartRate: PersonSimpleWalkIcon,
  heartRateRecovery: TimerIcon,
  heartRateVariability: WaveSineIcon,
  vo2Max: PersonSimpleRunIcon,
  ecg: PulseIcon,
  bloodOxygen: DropIcon,
  bloodPressure: GaugeIcon,
  respiratoryRate: WindIcon,
  wristTemperature: ThermometerSimpleIcon,
  csv: RowsIcon,
  xlsx: TableIcon,
  json: BracketsCurlyIcon,
  md: TextAlignLeftIcon,
  sqlite: DatabaseIcon,
  pdf: FileTextIcon,
  doctorVisit: StethoscopeIcon,
  annual: CalendarBlankIcon,
  timeline: ChartLineIcon,
  data: TableIcon,
  report: FileTextIcon,
  ai: ChatTextIcon,
  backup: ArchiveIcon,
  about: InfoIcon,
  back: CaretLeftIcon,
  forward: CaretRightIcon,
  expand: CaretDownIcon,
  calendar: CalendarBlankIcon,
  check: CheckIcon,
  copy: CopyIcon,
  delete: TrashIcon,
  error: WarningCircleIcon,
  history: ClockCounterClockwiseIcon,
  phone: DeviceMobileIcon,
  readOnly: EyeIcon,
  repeat: ArrowClockwiseIcon,
  share: ExportIcon,
  stack: StackIcon,
}

export type IconName = keyof typeof ICONS

interface IconProps {
  name: IconName
  color?: keyof Colors
  size?: number
  isBold?: boolean
}

export function Icon({ name, color = "text", size = ICON_SIZE, isBold }: IconProps): ReactElement {
  const colors = useColors()
  const Glyph = ICONS[name]
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} weight={isBold ? "bold" : "regular"} />
    </View>
  )
}
