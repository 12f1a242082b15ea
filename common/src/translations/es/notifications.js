export default {
  comment: '{{name}} ha comentado en el {{time}}: {{text}}',
  reply: '{{name}} ha respondido en el {{time}}: {{text}}',
  take: '{{name}} ha añadido una toma nueva: {{takeName}}',
  takeBatch_one: '{{name}} ha añadido {{count}} toma',
  takeBatch_other: '{{name}} ha añadido {{count}} tomas',
  toast: '{{title}}\n{{body}}'
}
