export const MARA = {
  email: 'mara@example.com',
  displayName: 'Mara Kask',
  description: 'Vocals and guitar; in every album'
}
export const JAVI = {
  email: 'javi@example.com',
  displayName: 'Javi',
  description: 'Bass; shares three albums with Mara'
}
export const LIIS = {
  email: 'liis@example.com',
  displayName: 'Liis Tamm',
  description: 'Keys; shares two albums with Mara'
}
export const KIM = {
  email: 'kim@example.com',
  displayName: 'Kim Ito',
  description: 'Drums; shares two albums with Mara'
}
export const EMPTY_LOGIN = {
  email: 'noor@example.com',
  displayName: 'Noor Haddad',
  description: 'Empty library'
}

export const BAND_LOGINS = [MARA, JAVI, LIIS, KIM]
export const TEST_LOGINS = [...BAND_LOGINS, EMPTY_LOGIN]
