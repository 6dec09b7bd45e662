import IdentityRow from './IdentityRow';
import MemberIdStep from './MemberIdStep';
import SubdomainStep from './SubdomainStep';

/** One row for a returning member, and the two fields until then or when the lookup fails. */
const IdentitySteps = ({editor, onFocusChange}) =>
  editor.draft.isIdentityCollapsed &&
  ['loading', 'found'].includes(editor.memberStatus) ? (
    <IdentityRow editor={editor} />
  ) : (
    <>
      <MemberIdStep editor={editor} onFocusChange={onFocusChange} />
      <SubdomainStep editor={editor} onFocusChange={onFocusChange} />
    </>
  );

export default IdentitySteps;
