import { fireEvent, render, screen } from '@testing-library/react-native'
import { NativeModules, Platform } from 'react-native'

import { RoutePicker } from '#services/route-picker.jsx'

if (Platform.OS === 'ios') {
  test('shows the AirPlay button in the given colour', () => {
    render(<RoutePicker color='red' label='Play on' />)

    const { type, props } = screen.getByLabelText('Play on')

    expect([type, props.tintColor]).toEqual(['RoutePickerView', 'red'])
  })
}

if (Platform.OS === 'android') {
  test('a press opens the output switcher', () => {
    render(<RoutePicker color='red' label='Play on' />)

    fireEvent.press(screen.getByRole('button', { name: 'Play on' }))

    expect(NativeModules.AudioRoute.openOutputSwitcher).toHaveBeenCalledTimes(1)
  })
}
