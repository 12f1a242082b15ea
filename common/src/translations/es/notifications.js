export default {
  comment: '{{name}} ha comentado en {{time}}: {{text}}',
  reply: '{{name}} ha respondido en {{time}}: {{text}}',
  take: '{{name}} ha añadido una toma nueva: {{takeName}}',
  takeBatch_one: '{{name}} ha añadido {{count}} toma',
  takeBatch_other: '{{name}} ha añadido {{count}} tomas',
  toast: '{{title}}\n{{body}}'
}
