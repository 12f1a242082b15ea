export default {
  comment: '{{name}} kommenteeris kohta {{time}}: {{text}}',
  reply: '{{name}} vastas kohas {{time}}: {{text}}',
  take: '{{name}} lisas uue võtte: {{takeName}}',
  takeBatch_one: '{{name}} lisas {{count}} võtte',
  takeBatch_other: '{{name}} lisas {{count}} võtet',
  toast: '{{title}}\n{{body}}'
}
