const path = require('node:path');

/** Metro gives the app `require.context`. In Jest, the router's own stand-in reads the same folder. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const [folder] = call.node.arguments;
      if (!types.isStringLiteral(folder)) return;
      const absolute = types.stringLiteral(path.resolve(path.dirname(filename), folder.value));
      call.replaceWith(
        template.expression.ast`require('expo-router/testing-library').getMockContext(${absolute})`,
      );
    },
  },
});
