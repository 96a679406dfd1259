import { createServer, type Server } from "node:http"
import { json } from "node:stream/consumers"

import type { PrintRequest } from "@/services/export/ports"
import { getErrorMessage } from "@/utils/errors"

import { getPrintPort } from "../printPort"

import { renderPdf } from "./chromium"

/**
 * Turns a posted PrintRequest into a PDF. It listens on loopback, and serves only the dev app's
 * origin.
 */
export function startPrintServer(appPort: number): Server {
  const allowedOrigins = ["localhost", "127.0.0.1"].map((host) => `http://${host}:${appPort}`)

  const server = createServer(async (request, response) => {
    const { origin = "" } = request.headers
    if (request.method !== "POST" || !allowedOrigins.includes(origin)) {
      response.writeHead(403).end(`Expected a POST from ${allowedOrigins.join(" or ")}`)
      return
    }
    response.setHeader("Access-Control-Allow-Origin", origin)
    try {
      const pdf = await renderPdf((await json(request)) as PrintRequest)
      response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf)
    } catch (error) {
      response.writeHead(500).end(getErrorMessage(error))
    }
  })
  return server.listen(getPrintPort(appPort), "127.0.0.1")
}
