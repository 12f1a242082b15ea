import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'
import { useId } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'

const TOP_CENTER = { x: 0.5, y: 0 }
const BOTTOM_CENTER = { x: 0.5, y: 1 }
const GRADIENT_STYLE = { position: 'absolute', inset: 0, borderRadius: 'inherit' }

export function LinearGradient (props) {
  const { colors, locations, start = TOP_CENTER, end = BOTTOM_CENTER, children, ...rest } = props
  const gradientId = useId()

  return (
    <View {...rest}>
      <svg width='100%' height='100%' style={GRADIENT_STYLE} aria-hidden>
        <linearGradient id={gradientId} x1={start.x} y1={start.y} x2={end.x} y2={end.y}>
          {colors.map((color, index) => (
            <stop
              key={index}
              offset={locations?.[index] ?? index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </linearGradient>
        <rect width='100%' height='100%' fill={`url(#${gradientId})`} />
      </svg>
      {children}
    </View>
  )
}

export function PlatformSignInButton ({ onPress, label, isDark }) {
  const [backgroundColor, color] = isDark ? ['white', 'black'] : ['black', 'white']

  return (
    <Pressable
      role='button'
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.signInButton, { backgroundColor }, pressed && styles.pressed]}
    >
      <MaterialDesignIcons name='apple' size={21} color={color} aria-hidden />
      <Text allowFontScaling={false} style={[styles.signInLabel, { color }]}>{label}</Text>
    </Pressable>
  )
}

/** Returns a component that looks like the AirPlay button, and calls `onPress`. */
export function createRoutePicker (onPress) {
  return function RoutePicker ({ color, label }) {
    return (
      <Pressable
        role='button'
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [styles.routePicker, pressed && styles.pressed]}
      >
        <MaterialDesignIcons name='cast-audio-variant' size={22} color={color} aria-hidden />
      </Pressable>
    )
  }
}

const styles = StyleSheet.create({
  signInButton: {
    height: 48,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4
  },
  signInLabel: { fontSize: 17, fontWeight: '600' },
  routePicker: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 }
})
