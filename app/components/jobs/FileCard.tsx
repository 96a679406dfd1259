import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { FORMAT_LABELS } from "@/constants/labels"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import type { ExportFile } from "@/services/export/job"

import { Button } from "../Button"
import { useCardStyles } from "../Card"
import { RowContent } from "../Row"
import { Sheet } from "../Sheet"
import { Text } from "../Text"

import { type CardAction, CardActions } from "./CardActions"
import { FILE_REMOVED } from "./jobText"

interface FileCardProps {
  file: ExportFile
  isMissing: boolean
  onShare(): void
  onDelete(): void
  onCopy?(): void
}

export function FileCard({
  file,
  isMissing,
  onShare,
  onDelete,
  onCopy,
}: FileCardProps): ReactElement {
  const cardStyles = useCardStyles()
  const format = useDisplayFormat()
  const [isConfirming, setIsConfirming] = useState(false)
  const { fileName } = file
  const status = isMissing ? FILE_REMOVED : format.formatBytes(file.sizeBytes)

  function createAction(icon: CardAction["icon"], title: string, onPress: () => void): CardAction {
    return { icon, title, label: `${title} ${fileName}`, onPress }
  }

  function confirmDeletion(): void {
    setIsConfirming(false)
    onDelete()
  }

  const actions = [
    createAction("share", "Share", onShare),
    ...(onCopy ? [createAction("copy", "Copy", onCopy)] : []),
    createAction("delete", "Delete", () => setIsConfirming(true)),
  ]
  return (
    <View style={cardStyles.surface}>
      <RowContent
        icon={file.format}
        title={`${FORMAT_LABELS[file.format]} · ${status}`}
        caption={fileName}
      />
      {!isMissing && <CardActions actions={actions} />}
      <Sheet title="Delete this file?" isOpen={isConfirming} onClose={() => setIsConfirming(false)}>
        <Text color="secondary" isCentered>
          {`${fileName} will be removed from this phone. Your health data stays as it is.`}
        </Text>
        <Button variant="destructive" icon="delete" title="Delete file" onPress={confirmDeletion} />
      </Sheet>
    </View>
  )
}
