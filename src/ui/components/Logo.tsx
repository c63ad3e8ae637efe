import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme";

/** Three books on a shelf. `assets/logo.svg` has the same path. */
const LOGO_PATH =
  "M27 33h8v31h-8zM41 26h9v38h-9zM56 34.5l7.7-2L72 62l-7.7 2zM20 70h60v3H20zM29 73v4h2v-4zM69 73v4h2v-4z";

/** The white logo, for use on a brand-coloured background. */
export function Logo({ size }: { size: number }) {
  const { onFill } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={LOGO_PATH}
        fill={onFill}
        stroke={onFill}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
