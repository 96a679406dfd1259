export type Orientation = "portrait" | "landscape"

export interface Paper {
  widthPoints: number
  heightPoints: number
}

const A4: Paper = { widthPoints: 595, heightPoints: 842 }
const LETTER: Paper = { widthPoints: 612, heightPoints: 792 }

/** The regions for which Unicode CLDR lists US Letter. */
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ")

export function selectPaper(region: string | null, orientation: Orientation): Paper {
  const paper = region && LETTER_REGIONS.includes(region.toUpperCase()) ? LETTER : A4
  if (orientation === "portrait") return paper
  return { widthPoints: paper.heightPoints, heightPoints: paper.widthPoints }
}

export function toMillimetres(points: number): number {
  return (points * 25.4) / 72
}
