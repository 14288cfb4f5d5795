// Lets preview.css use the app's theme through `@apply`.
module.exports = { plugins: { tailwindcss: {} } };
