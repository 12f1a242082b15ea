import { View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { useTheme } from '#styles/index.js'

const VIEW_BOX_WIDTH = 188
const VIEW_BOX_HEIGHT = 130
const DISC_CENTRE = { cx: 127, cy: 65 }
const GROOVE_RADII = [25, 30, 35, 40, 45, 50, 55]

/** A record half out of a blank sleeve. */
export function RecordSleeve ({ height }) {
  const { colours, isDark } = useTheme()

  return (
    <View aria-hidden>
      <Svg
        width={height * VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Circle {...DISC_CENTRE} r={60} fill={isDark ? colours.divider : colours.textPrimary} />
        {GROOVE_RADII.map(radius => (
          <Circle
            key={radius}
            {...DISC_CENTRE}
            r={radius}
            fill='none'
            stroke={colours.paper}
            strokeOpacity={0.16}
          />
        ))}
        <Circle {...DISC_CENTRE} r={19} fill={colours.accent} />
        <Rect
          x={0.5}
          y={0.5}
          width={129}
          height={129}
          fill={colours.surfaceSunken}
          stroke={colours.border}
        />
        <Path d='M16 98h70M16 112h44' stroke={colours.border} strokeWidth={2} />
      </Svg>
    </View>
  )
}
