// A user's id selects the avatar colour, so these ids are fixed to give five different ones.
export const MARA = {
  id: '2cc9e2c6-62e6-4b7f-9705-d4920b4a9a8e',
  email: 'mara@example.com',
  displayName: 'Mara Kask',
  description: 'Vocals and guitar; in every album'
}
export const JAVI = {
  id: '7076a4a9-b588-4a80-80bf-4d958d055ad2',
  email: 'javi@example.com',
  displayName: 'Javi',
  description: 'Bass; shares three albums with Mara'
}
export const LIIS = {
  id: '58eba6d1-6768-4c24-ba4b-7e5cca8004d7',
  email: 'liis@example.com',
  displayName: 'Liis Tamm',
  description: 'Keys; shares two albums with Mara'
}
export const KIM = {
  id: '96df17b3-c94e-41b8-88ee-2e134da0d34d',
  email: 'kim@example.com',
  displayName: 'Kim Ito',
  description: 'Drums; shares two albums with Mara'
}
export const EMPTY_LOGIN = {
  id: '4b8e7f34-faca-4f91-91a7-70d6a461ab47',
  email: 'noor@example.com',
  displayName: 'Noor Haddad',
  description: 'Empty library'
}

export const BAND_LOGINS = [MARA, JAVI, LIIS, KIM]
export const TEST_LOGINS = [...BAND_LOGINS, EMPTY_LOGIN]

export function findTestLogin (email) {
  return TEST_LOGINS.find(login => login.email === email)
}
