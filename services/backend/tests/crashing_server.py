"""Application factories whose process gets SIGKILL at one step of its first upload."""

import os
import signal

from app.main import create_app
from app.storage import PhotoStorage


def kill_process(*_arguments):
    os.kill(os.getpid(), signal.SIGKILL)


def create_app_killed_before_commit():
    publish_file = PhotoStorage.publish_file

    def publish_file_and_kill_process(storage, staged_file):
        publish_file(storage, staged_file)
        kill_process()

    PhotoStorage.publish_file = publish_file_and_kill_process
    return create_app()


def create_app_killed_after_commit():
    PhotoStorage.confirm_file = kill_process
    return create_app()
