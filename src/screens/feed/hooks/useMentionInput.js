import {useRef, useState} from 'react';
import {
  completeMention,
  findMentionInput,
  getMentionEnd,
  suggestMembers,
} from '../../../domain/mentions';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';

/** Binds a text input to a draft's `body` and `mentions`. Returns the props of the input and of `MentionSuggestions`. */
export const useMentionInput = (draft, setDraft) => {
  const {userId} = useOrg();
  const members = useMembers();
  const inputRef = useRef(null);
  const [cursorIndex, setCursorIndex] = useState(0);
  // Set only from a completed mention until the next input event, so that the input otherwise owns its cursor.
  const [selection, setSelection] = useState(undefined);
  const mentionInput = findMentionInput(draft.body, cursorIndex);

  const selectMember = member => {
    setDraft(current => ({
      ...current,
      ...completeMention(current, mentionInput, member),
    }));
    const endIndex = getMentionEnd(mentionInput, member);
    setSelection({start: endIndex, end: endIndex});
    setCursorIndex(endIndex);
    inputRef.current.focus();
  };

  return {
    inputProps: {
      ref: inputRef,
      value: draft.body,
      selection,
      onChangeText: body => {
        setSelection(undefined);
        setDraft(current => ({...current, body}));
      },
      onSelectionChange: event => {
        setSelection(undefined);
        setCursorIndex(event.nativeEvent.selection.end);
      },
    },
    suggestionProps: {
      members: mentionInput
        ? suggestMembers(
            members.filter(member => member.userId !== userId),
            mentionInput.query,
          )
        : [],
      onSelect: selectMember,
    },
  };
};
