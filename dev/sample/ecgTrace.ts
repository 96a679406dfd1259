import type { EcgTrace, Sample } from "@/services/health/sample"

import { createRandom, drawNoise } from "./random"

const SAMPLING_RATE_HZ = 512
const DURATION_SECONDS = 30

/** Bell curves that make up one beat. Times are in seconds from the R wave. */
const P_WAVE = { offset: -0.17, width: 0.024, microvolts: 85 }
const QRST_WAVES = [
  { offset: -0.028, width: 0.008, microvolts: -70 },
  { offset: 0, width: 0.011, microvolts: 920 },
  { offset: 0.03, width: 0.01, microvolts: -190 },
  { offset: 0.24, width: 0.045, microvolts: 230 },
]

function addWave(microvolts: number[], beatSeconds: number, wave: typeof P_WAVE): void {
  const centre = (beatSeconds + wave.offset) * SAMPLING_RATE_HZ
  const width = wave.width * SAMPLING_RATE_HZ
  const endIndex = Math.min(microvolts.length, centre + 4 * width)
  for (let index = Math.max(0, Math.ceil(centre - 4 * width)); index < endIndex; index++) {
    microvolts[index] += wave.microvolts * Math.exp(-(((index - centre) / width) ** 2) / 2)
  }
}

/** Generates a synthetic trace that resembles the recording's classification and heart rate. */
export function generateEcgTrace({ start, value, ecg }: Sample): EcgTrace {
  const random = createRandom(start / 1000, 99)
  const isIrregular = ecg?.classification === "atrialFibrillation"
  const noiseMicrovolts = ecg?.classification === "inconclusivePoorReading" ? 60 : 3
  const waves = isIrregular ? QRST_WAVES : [P_WAVE, ...QRST_WAVES]

  let noise = 0
  const microvolts = Array.from({ length: DURATION_SECONDS * SAMPLING_RATE_HZ }, (_, index) => {
    noise = 0.93 * noise + drawNoise(random, noiseMicrovolts)
    return noise + 25 * Math.sin(index / 330) + (isIrregular ? 22 * Math.sin(index / 12) : 0) - 30
  })
  for (let seconds = 0.4; seconds < DURATION_SECONDS;) {
    for (const wave of waves) addWave(microvolts, seconds, wave)
    seconds += (60 / (value ?? 72)) * (1 + drawNoise(random, isIrregular ? 0.45 : 0.04))
  }
  return {
    samplingRateHz: SAMPLING_RATE_HZ,
    microvolts: microvolts.map((voltage) => Math.round(voltage * 1000) / 1000 || 0),
  }
}
