import { randomInt } from 'node:crypto'
import { SEAT_CODE_ALPHABET, SEAT_CODE_LENGTH } from '@takesheet/common/seat-codes.js'

export function generateSeatCode () {
  const pickCharacter = () => SEAT_CODE_ALPHABET[randomInt(SEAT_CODE_ALPHABET.length)]
  return Array.from({ length: SEAT_CODE_LENGTH }, pickCharacter).join('')
}
