export default {
  comment: '{{name}} commented at {{time}}: {{text}}',
  reply: '{{name}} replied at {{time}}: {{text}}',
  take: '{{name}} added a new take: {{takeName}}',
  takeBatch_one: '{{name}} added {{count}} take',
  takeBatch_other: '{{name}} added {{count}} takes',
  toast: '{{title}}\n{{body}}'
}
