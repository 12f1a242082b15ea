export default {
  comment: '{{name}} kommenteeris kohal {{time}}: {{text}}',
  reply: '{{name}} vastas kohal {{time}}: {{text}}',
  take: '{{name}} lisas uue võtte: {{takeName}}',
  takeBatch_one: '{{name}} lisas {{count}} võtte',
  takeBatch_other: '{{name}} lisas {{count}} võtet',
  toast: '{{title}}\n{{body}}'
}
