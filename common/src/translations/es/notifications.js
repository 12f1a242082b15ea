export default {
  comment: '{{name}} comentó en {{time}}: {{text}}',
  reply: '{{name}} respondió en {{time}}: {{text}}',
  take: '{{name}} añadió una toma nueva: {{takeName}}',
  takeBatch_one: '{{name}} añadió {{count}} toma',
  takeBatch_other: '{{name}} añadió {{count}} tomas',
  toast: '{{title}}\n{{body}}',
  open: 'Abrir',
  unnamedMember: 'Alguien'
}
