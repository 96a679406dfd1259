import type { JobPorts } from "@/services/export/ports"
import { createZipper } from "@/services/export/zipper"

const HANDLE_OPENERS = ["openFile", "openDatabase"]

/**
 * Returns ports that call `onCall` before every call to the store, files, SQLite, zip and printer.
 * If `onCall` throws, the call rejects. The zip port is rebuilt so that its own file calls are
 * included.
 */
export function interceptPorts(ports: JobPorts, onCall: (name: string) => void) {
  const openHandles = new Set<object>()

  function interceptMethod(target, portName: string, methodName: string) {
    return async (...args) => {
      if (methodName === "close") {
        // Like close(2), a close that reports an error still releases the handle.
        await target.close()
        openHandles.delete(target)
        return onCall(`${portName}.close`)
      }
      onCall(`${portName}.${methodName}`)
      const result = await target[methodName](...args)
      if (!HANDLE_OPENERS.includes(methodName)) return result
      openHandles.add(result)
      return interceptObject(result, methodName)
    }
  }

  function interceptObject(target, portName: string) {
    // describeMetric is a synchronous table lookup.
    const methodNames = Object.keys(target).filter(
      (name) => typeof target[name] === "function" && name !== "describeMetric",
    )
    return {
      ...target,
      ...Object.fromEntries(
        methodNames.map((name) => [name, interceptMethod(target, portName, name)]),
      ),
    }
  }

  const fileSystem = interceptObject(ports.fileSystem, "fileSystem")
  const interceptedPorts: JobPorts = {
    ...ports,
    fileSystem,
    health: interceptObject(ports.health, "health"),
    sqlite: interceptObject(ports.sqlite, "sqlite"),
    printer: interceptObject(ports.printer, "printer"),
    zipper: interceptObject(createZipper(fileSystem, ports.zipper, ports.yieldIfDue), "zipper"),
  }
  return { interceptedPorts, openHandles }
}
