import {
  getSeatsSchema, redeemSeatCodeSchema, releaseSeatSchema, replaceSeatCodeSchema
} from './schemas.js'
import { getSeats, redeemSeatCode, releaseSeat, replaceSeatCode } from './service.js'

export default async function registerSeatRoutes (server) {
  const { context } = server

  server.get('/seats', { schema: getSeatsSchema }, ({ userId }) => getSeats(context, userId))

  server.post('/seats/redeem', { schema: redeemSeatCodeSchema }, ({ userId, body }) => {
    return redeemSeatCode(context, { studentId: userId, enteredCode: body.code })
  })

  server.post('/seats/code', { schema: replaceSeatCodeSchema }, ({ userId }) => {
    return replaceSeatCode(context, userId)
  })

  server.delete('/seats/claims/:studentId', { schema: releaseSeatSchema }, ({ userId, params }) => {
    return releaseSeat(context, { teacherId: userId, studentId: params.studentId })
  })
}
