import {NodeSelection, Selection} from 'prosemirror-state';
import {isVideoPath} from 'richText/dialect.js';
import {schema} from 'richText/schema.js';
import {pickMedia} from '../mediaPicker.js';
import {getField} from './notice.js';

/** The node view of a photo or video, with its caption field and its buttons. */
export class MediaView {
  constructor(node, view, getPosition) {
    this.view = view;
    this.getPosition = getPosition;
    const template = getField(view).querySelector('[data-media-view]');
    this.dom = document.importNode(template.content.firstElementChild, true);
    this.captionInput = this.dom.querySelector('input');
    this.captionInput.readOnly = !view.editable;
    this.node = node;
    this.renderMedia();
    this.update(node);

    this.captionInput.addEventListener('input', () =>
      this.setNodeAttribute('caption', this.captionInput.value),
    );
    this.captionInput.addEventListener('keydown', event => {
      if (event.key === 'Enter' && !event.isComposing) {
        event.preventDefault();
        this.moveCursorAfter();
      }
    });
    this.dom.querySelector('[data-replace]')?.addEventListener('click', () =>
      pickMedia(view.dom, this.getKind(), ({path}) => {
        this.setNodeAttribute('src', path);
        view.focus();
      }),
    );
    this.dom
      .querySelector('[data-remove]')
      .addEventListener('click', () => this.removeNode());
  }

  getKind() {
    return isVideoPath(this.node.attrs.src) ? 'video' : 'image';
  }

  renderMedia() {
    const {src} = this.node.attrs;
    this.dom.classList.toggle('uploading', !src);
    if (src) {
      const element =
        this.getKind() === 'video'
          ? Object.assign(document.createElement('video'), {
              src,
              preload: 'metadata',
              ariaLabel: 'Video',
            })
          : Object.assign(new Image(), {src, alt: 'Photo', loading: 'lazy'});
      this.dom.querySelector('[data-frame]').replaceChildren(element);
    }
  }

  setNodeAttribute(name, value) {
    this.view.dispatch(
      this.view.state.tr.setNodeAttribute(this.getPosition(), name, value),
    );
  }

  removeNode() {
    const {tr, doc} = this.view.state;
    tr.setSelection(NodeSelection.create(doc, this.getPosition()));
    this.view.dispatch(tr.deleteSelection());
    this.view.focus();
  }

  moveCursorAfter() {
    const {tr} = this.view.state;
    const position = this.getPosition() + 1;
    if (this.node.isBlock && !tr.doc.nodeAt(position)?.isTextblock) {
      tr.insert(position, schema.node('paragraph'));
    }
    this.view.focus();
    this.view.dispatch(
      tr
        .setSelection(Selection.near(tr.doc.resolve(position)))
        .scrollIntoView(),
    );
  }

  // ProseMirror calls the methods below.

  update(node) {
    const previousNode = this.node;
    this.node = node;
    if (node.attrs.src !== previousNode.attrs.src) {
      this.renderMedia();
    }
    this.captionInput.value = node.attrs.caption;
    return true;
  }

  // Tab leads from the text to the controls of the selected node only.
  selectNode() {
    this.dom.classList.toggle('selected', this.view.editable);
    this.captionInput.tabIndex = 0;
  }

  deselectNode() {
    this.dom.classList.remove('selected');
    this.captionInput.tabIndex = -1;
  }

  stopEvent(event) {
    return event.target.closest('button, label') !== null;
  }

  ignoreMutation() {
    return true;
  }
}
