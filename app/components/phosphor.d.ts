import "react-native-svg"

// Single Phosphor icons are imported as TypeScript source, which passes this prop to Svg.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string
  }
}
